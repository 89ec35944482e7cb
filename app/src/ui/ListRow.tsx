import type { OrganisationSummary, PersonSummary } from '@coulisses/contract/summaries';
import { organisationTypeLabels } from '@coulisses/contract/summaries';
import type { ReactNode } from 'react';
import { dotted, useFormat } from '@/platform/format';
import { useTranslate } from '@/platform/language';
import { Avatar } from './Avatar';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { type Action, type Destination, Tappable } from './Tappable';
import { Text, type Tone } from './Text';
import { margin } from './theme';

interface Props extends Destination {
  title: string;
  detail?: string;
  tone?: Tone;
  start?: ReactNode;
  /** Stands outside the row's own tap, so it may be a button. */
  end?: ReactNode;
  /** Keeps the page's side margins, as in a list that runs edge to edge. */
  inset?: boolean;
  /** Further lines, under the detail. */
  below?: ReactNode;
}

export function ListRow({ title, detail, tone, start, end, inset, below, href, onPress }: Props): ReactNode {
  const content = (
    <>
      {start}
      <Column fill>
        <Text kind="strong" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text kind="small" tone="muted">
            {detail}
          </Text>
        ) : null}
        {below}
      </Column>
    </>
  );
  const style = {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingVertical: 10,
  } as const;
  return (
    <Row style={inset && { paddingHorizontal: margin }}>
      {href || onPress ? (
        <Tappable href={href} onPress={onPress} style={style}>
          {content}
        </Tappable>
      ) : (
        <Column style={style}>{content}</Column>
      )}
      {end}
    </Row>
  );
}

export interface ActionRowProps extends Action {
  icon: string;
  destroys?: boolean;
}

export function ActionRow({
  label,
  icon,
  destroys,
  ...props
}: ActionRowProps & Pick<Props, 'inset' | 'detail'>): ReactNode {
  const tone = destroys ? 'accent' : 'ink';
  return <ListRow {...props} title={label} tone={tone} start={<Icon path={icon} tone={tone} />} />;
}

type Extras = Pick<Props, 'end' | 'inset' | 'detail' | 'below' | 'onPress'> & {
  /** Follows the usual detail. */ note?: string;
};

export function PersonRow({ person, note, ...props }: Extras & { person: PersonSummary }): ReactNode {
  const detail = dotted(useFormat().trade(person.tradeId, person.tradeForm), person.city.name, note);
  const href = props.onPress ? undefined : `/people/${person.id}`;
  return <ListRow title={person.displayName} detail={detail} start={<Avatar of={person} />} href={href} {...props} />;
}

export function OrganisationRow({
  organisation,
  note,
  ...props
}: Extras & { organisation: OrganisationSummary }): ReactNode {
  const t = useTranslate();
  const { id, name, type, city } = organisation;
  const detail = dotted(type !== 'other' && t(organisationTypeLabels[type]), city.name, note);
  const href = props.onPress ? undefined : `/organisations/${id}`;
  return <ListRow title={name} detail={detail} start={<Avatar of={organisation} />} href={href} {...props} />;
}
