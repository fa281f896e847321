import { currentPhase } from '@domain/rules/progress';
import { sentenceCase } from '@domain/rules/words';
import type { PieceFields } from '@domain/schemas/marketing';
import type { Project } from '@domain/schemas/projects';
import type { CaptionTone } from '@domain/schemas/style-profile';
import type { Asset } from '@domain/schemas/visuals';

const HEADLINES_QUOTED = 4;

type Voice = {
  /** For people choosing a tone, and for a model writing in it. */
  manner: string;
  opening: (subject: string) => string;
  underWay: (stage: string) => string;
  finished: string;
  swipe: string;
  invitation: string;
};

export const VOICES: Record<CaptionTone, Voice> = {
  warm: {
    manner: 'Friendly and personal, as if showing a neighbour around',
    opening: (subject) => `We have been looking forward to sharing this one: ${subject}`,
    underWay: (stage) => `We are in the ${stage} stage, and it is lovely to watch it take shape.`,
    finished: 'It is finished now, and we are grateful to everyone who had a hand in it.',
    swipe: 'Swipe to look around.',
    invitation: 'Have a place of your own in mind? We would love to hear about it.',
  },
  refined: {
    manner: 'Quiet and spare, like the label in a gallery',
    opening: (subject) => subject,
    underWay: (stage) => `In progress: ${stage}.`,
    finished: 'Completed.',
    swipe: 'A sequence of views.',
    invitation: 'Enquiries are welcome.',
  },
  bold: {
    manner: 'Short, confident and full of energy',
    opening: (subject) => `Here it is: ${subject}`,
    underWay: (stage) => `Deep in ${stage}. Watch this space.`,
    finished: 'Drawn. Built. Done.',
    swipe: 'Keep swiping.',
    invitation: 'Yours next? Message us.',
  },
  technical: {
    manner: 'Precise and factual, for readers who build',
    opening: (subject) => `Project note: ${subject}`,
    underWay: (stage) => `Current work stage: ${stage}.`,
    finished: 'Status: complete.',
    swipe: 'Further views follow.',
    invitation: 'Contact the studio for project details.',
  },
};

/** What a caption may say. The client, the address and the fee are not for the public. */
export function captionFacts(
  studioName: string,
  { title, format, headlines }: Pick<PieceFields, 'title' | 'format' | 'headlines'>,
  project: Project | null,
  assets: (Asset | null)[],
) {
  const phase = project?.status === 'active' ? currentPhase(project.phases) : undefined;
  return {
    studioName,
    title,
    format,
    headlines: headlines.filter(Boolean),
    stage: phase?.name ?? null,
    isFinished: project?.status === 'done',
    showsVisualisations: assets.some((asset) => asset && asset.kind !== 'photo'),
  };
}

const asSentence = (text: string) => (/[.!?…]$/.test(text) ? text : `${text}.`);
const hashtag = (name: string) =>
  `#${name
    .split(/[^\p{L}\p{N}]+/u)
    .map(sentenceCase)
    .join('')}`;

/** A caption put together from the facts, for a studio with no language model. */
export function composeCaption(tone: CaptionTone, facts: ReturnType<typeof captionFacts>) {
  const voice = VOICES[tone];
  return [
    [asSentence(voice.opening(facts.title))],
    facts.headlines.slice(0, HEADLINES_QUOTED).map(asSentence),
    [
      facts.isFinished && voice.finished,
      facts.stage && voice.underWay(facts.stage),
      facts.format === 'carousel' && voice.swipe,
      facts.showsVisualisations && 'Includes visualisations.',
    ],
    [voice.invitation],
    [hashtag(facts.studioName), '#Architecture #InteriorDesign'],
  ]
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
}
