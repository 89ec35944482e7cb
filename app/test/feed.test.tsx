import { follow } from '@coulisses/contract/follows';
import { createPost, listPosts } from '@coulisses/contract/posts';
import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { asked, launch, sees, tap, type } from './support/app';
import { onPhone } from './support/picked-files';
import { signInAs } from './support/sign-in';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => ({ saveAsync: async () => ({ uri }), release() {} }),
      release() {},
    }),
  },
}));

test('a member gives a Bravo, sees who gave one, publishes a post with a photo, and deletes it', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: await onPhone(await world.jpegFile()) }] });
  const [reader, author] = await Promise.all([world.member(), world.member({ displayName: 'Inès Belkacem' })]);
  await author.call(createPost, { body: { text: 'Focus finished at midnight: example.org/plot' } });
  await reader.call(follow, { params: { id: author.id } });
  await signInAs(reader);
  await launch();

  await sees('example.org/plot');
  await tap('Bravo');
  await sees('Bravo · 1');

  await tap('More actions');
  await tap('See the post and its Bravos');
  await sees('Anouk Verdier');
  await tap('Back');

  await tap('Write a post');
  await type('Your post', 'Opening night.');
  await tap('Add images');
  await type('What image 1 shows', 'The stalls');
  await tap('Publish');
  await sees('No Bravo yet');
  const ownPosts = async () => (await reader.call(listPosts, { query: { sourceId: reader.id } })).items;
  expect(await ownPosts()).toMatchObject([{ images: [{ width: 600, description: 'The stalls' }] }]);

  await tap('No Bravo yet');
  await sees('No one yet');
  await tap('More actions');
  await tap('Delete');
  await (await asked('Delete this post?'))('Delete');
  await waitFor(() => expect(screen.queryByText('Opening night.')).toBeNull());
  expect(await ownPosts()).toEqual([]);
});
