// What certificates call themselves, in folded text.

export const FRENCH_NAME = /diagnostic de performance/;

export const FOREIGN_NAME =
  /energy (performance|rating)|energieausweis|energielabel|energieprestatie|prestazione energetica|eficiencia energetica|certificado energetico/;

export const CERTIFICATE_NAME = new RegExp(
  `performance energetique|${FOREIGN_NAME.source}`,
);
