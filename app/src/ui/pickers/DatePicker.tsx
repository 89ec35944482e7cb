import { locales } from '@coulisses/contract/core/language';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, enGB, fr, registerTranslation } from 'react-native-paper-dates';
import { localDate } from '@/platform/format';
import { useLanguage } from '@/platform/language';
import { Sheet } from '../Sheet';
import type { PickerProps } from './OptionList';

registerTranslation(locales.en, enGB);
registerTranslation(locales.fr, fr);

/** Values are `YYYY-MM-DD`. The calendar deals in the device's local time, and is only ever asked for a day. */
export function DatePicker({ title, chosen, onPick, onClose }: PickerProps): ReactNode {
  const theme = useTheme();
  // The calendar paints its header and its years as raised, which would show as patches on the sheet.
  const elevation = { ...theme.colors.elevation, level3: theme.colors.background };
  // It also fades the month's name, which a muted colour would leave too faint.
  const flat = { ...theme, colors: { ...theme.colors, elevation, onSurfaceVariant: theme.colors.onSurface } };
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={{ height: 420 }}>
        <ThemeProvider theme={flat}>
          <Calendar
            mode="single"
            locale={locales[useLanguage()]}
            startWeekOnMonday
            date={chosen ? new Date(`${chosen}T12:00:00`) : undefined}
            onChange={({ date }) => date && onPick(localDate(date))}
          />
        </ThemeProvider>
      </View>
    </Sheet>
  );
}
