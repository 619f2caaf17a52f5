import type { CertificateReply, EnergyCertificate } from '@aplomb/core';

export type ReadCertificate = EnergyCertificate & CertificateReply;

/** What the user can correct. */
export type Figures = Pick<
  ReadCertificate,
  'label' | 'ghgClass' | 'kwhPerM2Year' | 'surfaceM2' | 'heatLoss'
>;

export function isRead(
  certificate: EnergyCertificate,
): certificate is ReadCertificate {
  return certificate.status === 'done' && certificate.label !== undefined;
}

/** A project keeps the certificate that was read until a new one has been. Meanwhile the new one is shown. */
export function shownCertificate(
  certificates: EnergyCertificate[],
): EnergyCertificate | undefined {
  return (
    certificates.find(certificate => !isRead(certificate)) ?? certificates[0]
  );
}

/** The recommendations that the owner can order alone, without the building's co-ownership. */
export function ownRecommendations({
  recommendations,
  packs,
}: EnergyCertificate): string[] {
  const works = packs.flatMap(pack => pack.works);
  return recommendations.filter(
    title => !works.find(work => work.title === title)?.isForCoOwnership,
  );
}
