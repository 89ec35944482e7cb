import { follow } from '@coulisses/contract/follows';
import { createPost } from '@coulisses/contract/posts';
import { launch, sees, signInAs, tap, type } from './support/app';

test('a member gives a Bravo, sees who gave one, and publishes a post', async () => {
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
  await tap('Publish');
  await sees('No Bravo yet');
});
