import licences from '../assets/licences.json';
import packageJson from '../package.json';

test('assets/licences.json lists every runtime dependency; `npm run licences` updates it', () => {
  expect(licences.map(({ name }) => name)).toEqual(Object.keys(packageJson.dependencies));
});
