import type { AiTask } from '../../../server/src/shared/ai/AiClient';

/** The server's own code reads French certificates. What it could not read, this stand-in cannot either. */
export function answerCertificate(_task: AiTask): unknown {
  return {
    kind: 'foreign',
    label: null,
    ghgClass: null,
    kwhPerM2Year: null,
    co2PerM2Year: null,
    surfaceM2: null,
    heatLoss: [],
    packs: [],
  };
}

/** Repeats the facts that it was given, which are already sentences in the user's language. */
export function answerCertificateSummary({ messages }: AiTask): unknown {
  const quoted = /^Facts: (".*")$/m.exec(messages.at(-1)?.text ?? '')?.[1];
  return { summary: quoted && JSON.parse(quoted) };
}
