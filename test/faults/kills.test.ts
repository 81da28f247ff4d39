import { createTemporaryDirectory } from '../testDevice';

import { runKillRounds } from './killRounds';

test('a killed writer loses no acknowledged save, and leaves both databases consistent', async () => {
  const parentDirectory = createTemporaryDirectory();
  const rounds = await runKillRounds({ parentDirectory, seed: 1, roundCount: 5 });

  expect(rounds.map(({ violations }) => violations)).toEqual([[], [], [], [], []]);
});
