import type { Highlight } from '../../src/types/records';

interface SampleEntry {
  bodyHtml: string;
  tagNames: string[];
  /** Written in the evening, with no link to a step. */
  isUnlinked?: boolean;
}

/** Newest first. */
export const SAMPLE_ENTRIES: SampleEntry[] = [
  {
    bodyHtml:
      '<p>I thought about the move and got the usual list of reasons. Under the list it was quiet, and <strong>the quiet was not worried.</strong></p><p>To carry into the day:</p><ul><li><p>ask <em>once</em></p></li><li><p>no deciding before lunch</p></li><li><p>call Mira and just listen</p></li></ul>',
    tagNames: ['listening', 'decisions'],
  },
  {
    bodyHtml:
      '<p>Reading the week again, I see how often I was already calm before I noticed it. I only ever write down the bad mornings.</p>',
    tagNames: ['gratitude'],
  },
  {
    bodyHtml:
      '<p>Walked to the reservoir with Dad. We hardly spoke, and it was the best talk we have had all year.</p><p>He stopped at every gate to lean on it. I used to think he was looking at the view.</p>',
    tagNames: ['family', 'gratitude'],
    isUnlinked: true,
  },
  {
    bodyHtml:
      '<p>One breath before answering. It felt like an age to me and nobody else noticed.</p>',
    tagNames: ['work'],
  },
  {
    bodyHtml:
      '<p>I finish other people’s sentences in my head, and I am wrong about half of them. Tomorrow I will wait for the full stop.</p>',
    tagNames: ['listening'],
  },
  {
    bodyHtml:
      '<p>Cooler this morning. I took the blanket to the back step and sat while the street woke up. I still spend the first minute planning breakfast.</p>',
    tagNames: ['mornings'],
  },
  {
    bodyHtml:
      '<p>House full of cousins, so I sat on the edge of the bath with the door locked. Somebody knocked twice. It counts.</p>',
    tagNames: ['family'],
    isUnlinked: true,
  },
  { bodyHtml: '<p>Nothing happened. Left foot went to sleep. Bell.</p>', tagNames: [] },
  {
    bodyHtml:
      '<p>I was sure Tomas was annoyed about the rota. I had his whole speech ready for him. He had toothache.</p>',
    tagNames: ['work'],
  },
  {
    bodyHtml:
      '<p>The house is only quiet before seven, so that is where the practice lives now. The chair by the boiler, feet on the cold tiles.</p>',
    tagNames: ['mornings', 'quiet'],
  },
  {
    bodyHtml:
      '<p>Three things I would have missed:</p><ol><li><p>the plum tree is out behind the garages</p></li><li><p>Mira hums when she reads</p></li><li><p>I was hungry, not sad</p></li></ol>',
    tagNames: ['gratitude', 'walking'],
    isUnlinked: true,
  },
  {
    bodyHtml:
      '<p>Cross the whole way through, mostly with the landlord. By the end I was still cross, but my shoulders had stopped joining in.</p>',
    tagNames: [],
  },
  {
    bodyHtml:
      '<p>The farthest sound was a train, I think. Eleven years here and I did not know you could hear the line from the kitchen.</p>',
    tagNames: ['quiet'],
  },
  {
    bodyHtml:
      '<p>Said I would think about the Saturday job, and then really did think about it. The answer is no. I am surprised how little there is to add.</p>',
    tagNames: ['decisions', 'work'],
  },
  {
    bodyHtml:
      '<p>Mum’s birthday. Made her soup from the card in her handwriting and did not try to feel any particular way about it.</p>',
    tagNames: ['family'],
    isUnlinked: true,
  },
  {
    bodyHtml:
      '<p>Took the long way by the canal and left the headphones at home. Bored for ten minutes, then a heron.</p>',
    tagNames: ['walking'],
  },
  {
    bodyHtml:
      '<p>Nearly skipped today. Told myself two minutes only, and stayed until the bell.</p>',
    tagNames: ['mornings'],
  },
  {
    bodyHtml:
      '<p>I am not sure what I want from this. To be less far away from my own days, maybe. The chair is hard. Apparently that means I did it properly.</p>',
    tagNames: [],
  },
];

export const SAMPLE_HIGHLIGHTS: Pick<Highlight, 'stepNumber' | 'color' | 'note'>[] = [
  { stepNumber: 1, color: 'yellow', note: 'Me, at every meal.' },
  { stepNumber: 4, color: 'green', note: null },
  { stepNumber: 13, color: 'blue', note: 'Read this again after the holidays.' },
  { stepNumber: 26, color: 'pink', note: 'Quiet is not the same as empty.' },
  { stepNumber: 39, color: 'yellow', note: 'I do this most when I am tired.' },
  { stepNumber: 190, color: 'green', note: 'My sentence turned out to be “I miss you”.' },
];
