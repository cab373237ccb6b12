import fc from 'fast-check';
import { parsePairs, toFormValues, toLinkInput } from '../../src/screens/carriers/linkFormValues';

test('a header’s value may hold the separators', () => {
  expect(parsePairs(' apikey: a=b:c \n\nkeyId=7')).toEqual({ apikey: 'a=b:c', keyId: '7' });
});

test('a line with no separator is refused', () => {
  expect(parsePairs('apikey')).toBeNull();
});

test('saving an unedited link keeps its query parameters', () => {
  const parameters = fc.dictionary(
    fc.stringMatching(/^[a-zA-Z-]+$/),
    fc.stringMatching(/^[!-~]([ -~]*[!-~])?$/),
  );
  fc.assert(
    fc.property(parameters, (queryParameters) => {
      const { settings } = toLinkInput('MAEU', toFormValues({ settings: { queryParameters } }));
      expect(settings.queryParameters).toEqual(queryParameters);
    }),
    { seed: 1 },
  );
});

test('saving an unedited link sends no headers or secret, so the stored ones stay', () => {
  const input = toLinkInput('MAEU', toFormValues({ headerNames: ['apikey'], hasClientSecret: true }));
  expect(input).toMatchObject({ headers: undefined, clientSecret: undefined });
});
