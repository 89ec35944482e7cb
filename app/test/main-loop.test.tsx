import { listConversations, sendMessage } from '@coulisses/contract/messages';
import { addWork } from '@coulisses/contract/profiles';
import { getDocumentAsync } from 'expo-document-picker';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { launch, sees, tap, type } from './support/app';
import { onPhone } from './support/picked-files';
import { signInAs } from './support/sign-in';

jest.mock('expo-image-picker', () => ({ requestMediaLibraryPermissionsAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  File: function File(uri) {
    const bytes = require('./support/picked-files').bytesAt(uri);
    return { size: bytes.length, open: () => ({ readBytes: async (most) => bytes.slice(0, most), close() {} }) };
  },
}));

test('a newcomer signs in and completes onboarding, without the photo that the system denies', async () => {
  requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await launch();
  await tap('Continue with e-mail');
  await type('E-mail address', 'maelle@example.test');
  await tap('Send me a code');
  await type('Six-digit code', (await world.nthMailTo('maelle@example.test')).subject.match(/\d{6}/)[0]);
  await tap('Sign in');

  await tap('Choose a photo');
  await sees(/You can carry on without any/);
  await tap('Open system settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await type('Your name', 'Maëlle Le Goff');
  await tap(/^Main trade/);
  await type('Gaffer, DoP, stone carver…', 'perchiste');
  await tap(/^Boom operator/);
  await tap('Cinema');
  await tap(/^City/);
  await type('Name of the city', 'brest');
  await tap(/^Brest/);
  await tap('I accept the terms of use');
  await tap('Enter Coulisses');
  await sees('You follow no one yet');
});

test('a member finds an opportunity, applies with a PDF, and follows the application', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Book été.pdf', uri: await onPhone(world.pdfFile()) }] });
  await world.publishOpportunity(await world.admin());
  await signInAs(await world.member());
  await launch();

  await tap('Opportunities');
  await sees('€220 a day');
  await tap(/Lighting technician, spring tour/);
  await tap('Apply');
  await type('Cover note', 'Free all spring.');
  await tap('Attach a PDF');
  await sees('2 kB');
  await tap('Send my application');
  await sees('Applied');
  await tap('My application');
  await sees('Free all spring.');
  await sees('Book été.pdf');
});

test('an admin shortlists an applicant, opens their profile and work, and writes to them', async () => {
  const admin = await world.admin();
  const person = await world.member({ displayName: 'Yanis Kerbrat' });
  const opportunity = await world.publishOpportunity(admin);
  await person.call(addWork, { body: { title: 'Granite', year: 2026, role: 'Carver' } });
  await world.applyTo(person, opportunity);
  await signInAs(admin);
  await launch(`/opportunities/${opportunity.id}`);

  await tap('1 applicant');
  await tap(/Yanis Kerbrat/);
  await tap('Shortlist');
  await sees('Shortlisted');
  await tap(/Yanis Kerbrat/);
  await tap(/Granite/);
  await sees('2026 · Carver');

  await tap('Back');
  await tap('Message');
  await sees(/^Write your first message/);
  await type('Message', 'Free on Friday? 🎭');
  await tap('Send');
  await sees(/· Sent$/);
  const [conversation] = (await person.call(listConversations)).items;
  await person.call(sendMessage, { params: { id: conversation.id }, body: { id: 'reply', text: 'All day.' } });
  await sees('All day.');
});

test('Search, the editors, Notifications and Settings open, and the app turns French', async () => {
  await signInAs(await world.admin({ displayName: 'Rowan Hale' }));
  await launch('/opportunities');
  await tap('New opportunity');
  await tap(/^Deadline to apply/);
  await tap('Close');
  await tap('Back');

  await tap('Search');
  await type('Name, trade, skill or city', 'rowan');
  await sees('Rowan Hale');
  await tap('Feed');
  await tap(/^Notifications/);
  await sees('Nothing new');
  await tap('Profile');
  await tap('Settings');
  await tap('Français');
  await sees('Réglages');
  await tap('Fil');
  await tap('Notifications');
  await sees('Rien de nouveau');
});
