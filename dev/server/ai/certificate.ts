import type { ModelReading } from '../../../server/src/features/certificate/model/askForReading';
import type { AiTask } from '../../../server/src/shared/ai/AiClient';

export const NOTHING_READ: ModelReading = {
  kind: 'foreign',
  label: null,
  ghgClass: null,
  kwhPerM2Year: null,
  co2PerM2Year: null,
  surfaceM2: null,
  heatLoss: [],
  packs: [],
};

/** The server's own code reads French certificates. What it could not read, this stand-in cannot either. */
export function answerCertificate(_task: AiTask): unknown {
  return NOTHING_READ;
}

/** Repeats the facts that it was given, which are already sentences in the user's language. */
export function answerCertificateSummary({ messages }: AiTask): unknown {
  const quoted = /^Facts: (".*")$/m.exec(messages.at(-1)?.text ?? '')?.[1];
  return { summary: quoted && JSON.parse(quoted) };
}
