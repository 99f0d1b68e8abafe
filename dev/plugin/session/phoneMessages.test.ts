import fixtures from '../../../contracts/fixtures/phoneMessages.json';
import { parsePhoneMessage } from './phoneMessages';

it.each([...fixtures.validHandshake, ...fixtures.validSession])('accepts $name', ({ message }) => {
  expect(parsePhoneMessage(JSON.stringify(message))).toEqual(message);
});

it.each([...fixtures.malformedHandshake, ...fixtures.malformedSession, ...fixtures.malformedTake])(
  'drops $name',
  ({ text }) => {
    expect(parsePhoneMessage(text)).toBeNull();
  },
);
