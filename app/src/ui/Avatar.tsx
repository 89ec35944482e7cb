import type { OrganisationSummary, PersonSummary } from '@coulisses/contract/summaries';
import { mdiAccount, mdiDomain } from '@mdi/js';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Text } from './Text';

export type Face =
  Pick<PersonSummary, 'id' | 'displayName' | 'photoId'> | Pick<OrganisationSummary, 'id' | 'name' | 'logoId'>;

/** Each keeps a contrast above 4.5 with the initials. */
const grounds = ['#2F5547', '#1F3A4D', '#8A4A2B', '#6B2D3C', '#4A4668', '#5C5424', '#2B5A63', '#7A3B1E'];
const letterColor = '#FAF6F0';

function initialsOf(name: string): string {
  const words = name.match(/[\p{L}\p{N}][^\s]*/gu) ?? [];
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends
    .map((word = '') => [...word.replace(/^[ld][’']/, '')][0])
    .join('')
    .toUpperCase();
}

/** People are round and organisations square. The name always stands beside it, so it is hidden from screen readers. */
export function Avatar({ of, size = 44 }: { of: Face | null; size?: number }): ReactNode {
  const isOrganisation = of !== null && 'name' in of;
  const [name, imageId] = isOrganisation ? [of.name, of.logoId] : [of?.displayName ?? '', of?.photoId];
  const initials = initialsOf(name);
  const seed = [...(of?.id ?? '')].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const shape = { width: size, height: size, borderRadius: isOrganisation ? size / 5 : size / 2 };
  const backgroundColor = of ? grounds[seed % grounds.length] : '#8C837A';
  return (
    <View aria-hidden style={[shape, { backgroundColor, alignItems: 'center', justifyContent: 'center' }]}>
      {imageId ? (
        <Picture id={imageId} size="small" description="" style={shape} />
      ) : initials === '' ? (
        <Icon path={isOrganisation ? mdiDomain : mdiAccount} size={size / 2} color={letterColor} />
      ) : (
        <Text
          kind="name"
          allowFontScaling={false}
          style={{ color: letterColor, fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      )}
    </View>
  );
}
