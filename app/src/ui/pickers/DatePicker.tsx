import { locales } from '@coulisses/contract/core/language';
import {
  mdiCalendarBlank,
  mdiChevronDown,
  mdiChevronLeft,
  mdiChevronRight,
  mdiChevronUp,
  mdiClockOutline,
  mdiClose,
  mdiKeyboardOutline,
  mdiPencilOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Calendar, enGB, fr, registerTranslation } from 'react-native-paper-dates';
import { localDate } from '@/platform/format';
import { useLanguage } from '@/platform/language';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { usePaperTheme } from '../use-paper-theme';
import type { PickerProps } from './OptionList';

registerTranslation(locales.en, enGB);
registerTranslation(locales.fr, fr);

/** The icons that the calendar asks for by name. Drawing them spares an icon font of 1.3 MB. */
const paperIcons: Record<string, string> = {
  'calendar-blank': mdiCalendarBlank,
  'chevron-down': mdiChevronDown,
  'chevron-left': mdiChevronLeft,
  'chevron-right': mdiChevronRight,
  'chevron-up': mdiChevronUp,
  'clock-outline': mdiClockOutline,
  close: mdiClose,
  'keyboard-outline': mdiKeyboardOutline,
  'pencil-outline': mdiPencilOutline,
};

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }): ReactNode => (
    <Icon path={paperIcons[name] ?? ''} size={size} color={color} />
  ),
};

/** Values are `YYYY-MM-DD`. The calendar deals in the device's local time, and is only ever asked for a day. */
export function DatePicker({ title, chosen, onPick, onClose }: PickerProps): ReactNode {
  const theme = usePaperTheme();
  // The calendar paints its header and its years as raised, which would show as patches on the sheet.
  const elevation = { ...theme.colors.elevation, level3: theme.colors.background };
  // It also fades the month's name, which a muted colour would leave too faint.
  const flat = { ...theme, colors: { ...theme.colors, elevation, onSurfaceVariant: theme.colors.onSurface } };
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={{ height: 420 }}>
        <PaperProvider theme={flat} settings={paperSettings}>
          <Calendar
            mode="single"
            locale={locales[useLanguage()]}
            startWeekOnMonday
            date={chosen ? new Date(`${chosen}T12:00:00`) : undefined}
            onChange={({ date }) => date && onPick(localDate(date))}
          />
        </PaperProvider>
      </View>
    </Sheet>
  );
}
