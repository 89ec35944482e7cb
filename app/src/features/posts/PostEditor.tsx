import { createPost, getPost, maxPostImages, type Post, replacePost } from '@coulisses/contract/posts';
import { getProject } from '@coulisses/contract/projects';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { ProjectField } from '@/features/projects/ProjectField';
import { useRead } from '@/platform/api/hooks';
import { useTranslate } from '@/platform/language';
import { useManagedOrganisations } from '@/platform/session/use-me';
import { useRouteId } from '@/platform/use-route-id';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { FormBody } from '@/ui/form/FormBody';
import { ImagesField, imageDefaults } from '@/ui/form/ImageFields';
import { ActingAsField } from '@/ui/form/OrganisationFields';
import { TextField } from '@/ui/form/TextField';
import { type FormFor, useForm } from '@/ui/form/use-form';
import { Row } from '@/ui/layout';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { words } from '@/ui/words';
import { type Draft, hasSubstance, useDraft } from './draft';

const phrases = {
  add: { en: 'New post', fr: 'Nouvelle publication' },
  edit: { en: 'Edit the post', fr: 'Modifier la publication' },
  as: { en: 'Post as', fr: 'Publier en tant que' },
  text: { en: 'Your post', fr: 'Votre publication' },
  prompt: { en: 'What are you working on?', fr: 'Sur quoi travaillez-vous ?' },
  images: { en: 'Images', fr: 'Images' },
  kept: { en: 'Draft kept on this device', fr: 'Brouillon gardé sur cet appareil' },
  discard: { en: 'Discard', fr: 'Abandonner' },
  discardDraft: { en: 'Discard this draft?', fr: 'Abandonner ce brouillon ?' },
};

const blank: Draft = { text: '', ...imageDefaults(), projectId: null, orgId: null };

type PostForm = FormFor<typeof createPost>;

export function NewPostScreen(): ReactNode {
  const { found, keep } = useDraft();
  const { orgId = null, projectId = null } = useLocalSearchParams<{ orgId?: string; projectId?: string }>();
  const draft = { ...blank, ...found, ...((orgId || projectId) && { orgId, projectId }) };
  // The person may have stopped running the organisation since.
  if (!useManagedOrganisations().some(({ id }) => id === draft.orgId)) draft.orgId = null;
  return (
    <Screen title={useTranslate()(phrases.add)}>
      {found !== undefined && <DraftForm draft={draft} keep={keep} />}
    </Screen>
  );
}

function DraftForm({ draft, keep }: { draft: Draft; keep(draft: Draft | null): void }): ReactNode {
  const t = useTranslate();
  const form = useForm(createPost, { defaults: draft, onSaved: close });
  const linked = useRead(getProject, { params: { id: draft.projectId ?? '' }, enabled: draft.projectId !== null }).data;
  const { watch } = form.fields;
  useEffect(() => watch((values) => keep(values as Draft)).unsubscribe, [watch, keep]);

  function close(): void {
    keep(null);
    goBack();
  }
  async function discard(): Promise<void> {
    if (await confirm({ title: t(phrases.discardDraft), text: t(words.irreversible), action: t(phrases.discard) }))
      close();
  }

  return (
    <FormBody disposable form={form} submitLabel={t(words.publish)}>
      <ActingAsField form={form} name="orgId" label={t(phrases.as)} />
      <ContentFields form={form} linked={linked} />
      {hasSubstance(watch() as Draft) && (
        <Row spread>
          <Text kind="small" tone="muted">
            {t(phrases.kept)}
          </Text>
          <Button kind="text" label={t(phrases.discard)} onPress={discard} />
        </Row>
      )}
    </FormBody>
  );
}

export function EditPostScreen(): ReactNode {
  const post = useRead(getPost, { params: useRouteId() });
  return (
    <Screen title={useTranslate()(phrases.edit)}>
      <Fresh query={post}>{(loaded) => <RewriteForm post={loaded} />}</Fresh>
    </Screen>
  );
}

function RewriteForm({ post: { id, text, images, project } }: { post: Post }): ReactNode {
  const defaults = { text, ...imageDefaults(images), projectId: project?.id ?? null };
  const form = useForm(replacePost, { params: { id }, defaults, onSaved: goBack });
  return (
    <FormBody form={form}>
      <ContentFields form={form as PostForm} linked={project} />
    </FormBody>
  );
}

function ContentFields({ form, linked }: { form: PostForm; linked?: Post['project'] }): ReactNode {
  const t = useTranslate();
  return (
    <>
      <TextField autoFocus form={form} name="text" label={t(phrases.text)} placeholder={t(phrases.prompt)} lines={7} />
      <ImagesField optional form={form} most={maxPostImages} label={t(phrases.images)} />
      <ProjectField form={form} name="projectId" linked={linked} />
    </>
  );
}
