export const certificateStrings = { en: { title: '' }, fr: { title: '' } };
export function CertificateScreen(): null {
  return null;
}
export function CertificateRow(): null {
  return null;
}
