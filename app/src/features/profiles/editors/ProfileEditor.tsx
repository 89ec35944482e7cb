import type { BodyInput } from '@coulisses/contract/core/endpoint';
import { getProfile, type Profile, updateProfile } from '@coulisses/contract/profiles';
import type { ReactNode } from 'react';
import { useRead } from '@/platform/api/hooks';
import { useMe } from '@/platform/session/use-me';
import { FormBody } from '@/ui/form/FormBody';
import { type FormFor, useForm } from '@/ui/form/use-form';
import { goBack } from '@/ui/moves';
import { Fresh, Screen } from '@/ui/Screen';

export type ProfileForm = FormFor<typeof updateProfile>;

interface Props {
  title: string;
  /** The parts of the profile that this editor sends. */
  pick(profile: Profile): BodyInput<typeof updateProfile>;
  children(form: ProfileForm): ReactNode;
}

/** The frame of each editor of one's own profile. */
export function ProfileEditor({ title, ...props }: Props): ReactNode {
  const profile = useRead(getProfile, { params: { id: useMe().id } });
  return (
    <Screen title={title}>
      <Fresh query={profile}>{(loaded) => <Editor {...props} profile={loaded} />}</Fresh>
    </Screen>
  );
}

function Editor({ profile, pick, children }: Omit<Props, 'title'> & { profile: Profile }): ReactNode {
  const form = useForm(updateProfile, { defaults: pick(profile), onSaved: goBack });
  return <FormBody form={form}>{children(form)}</FormBody>;
}
