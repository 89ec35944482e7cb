import { setAvailability } from '../../hiring.ts';

export async function leave({ person }) {
  await setAvailability(person, { busy: [{ from: '2099-01-01', to: '2099-01-03' }] });
}

export const impersonal = {
  options: 'nothing writes it',
  optionFits: 'it pairs the ids of options, and goes with them',
  calendarSubscriptions: 'nothing writes it',
  answerRates: 'it holds a percentage for an organisation',
};
