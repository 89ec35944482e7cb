import { mdiQrcodeScan } from '@mdi/js';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Linking, Platform, ScrollView, View } from 'react-native';
import { useTranslate } from '@/platform/language';
import { prepareScanner, Scanner } from '@/platform/native/scanner';
import { Empty } from '@/ui/states';
import { margin, radius } from '@/ui/theme';
import { words } from '@/ui/words';

const phrases = {
  off: { en: 'Scan the tickets', fr: 'Scanner les billets' },
  denied: { en: 'The camera is not allowed', fr: 'L’appareil photo n’est pas autorisé' },
  failed: { en: 'The camera did not start', fr: 'L’appareil photo n’a pas démarré' },
  advice: {
    en: 'You can also find each guest by name or ticket number.',
    fr: 'Vous pouvez aussi chercher chaque personne par son nom ou son numéro de billet.',
  },
  start: { en: 'Start the camera', fr: 'Allumer l’appareil photo' },
};

export type CameraState = 'off' | 'ready' | 'denied' | 'failed';

/** A ticket held before the camera is judged once. It is judged again if it comes back after this long. */
const outOfViewMs = 4000;

interface Props {
  camera: CameraState;
  onCamera(state: CameraState): void;
  onScan(text: string): void;
}

export function ScanPane({ camera, onCamera, onScan }: Props): ReactNode {
  const t = useTranslate();
  const focused = useIsFocused();
  const [lastSeen] = useState(() => new Map<string, number>());

  function read(text: string): void {
    const fresh = Date.now() - (lastSeen.get(text) ?? 0) > outOfViewMs;
    lastSeen.set(text, Date.now());
    if (fresh) onScan(text);
  }

  function openSettings(): Promise<void> {
    onCamera('off');
    return Linking.openSettings();
  }

  if (camera === 'ready') {
    return (
      <View
        style={{
          flex: 1,
          marginHorizontal: margin,
          borderRadius: radius,
          overflow: 'hidden',
          backgroundColor: '#000000',
        }}
      >
        {focused && <Scanner onRead={read} onFailure={() => onCamera('failed')} />}
      </View>
    );
  }
  const action =
    camera === 'denied' && Platform.OS !== 'web'
      ? { label: t(words.systemSettings), onPress: openSettings }
      : { label: t(phrases.start), onPress: () => prepareScanner().then(onCamera, () => onCamera('failed')) };
  return (
    <ScrollView>
      <Empty icon={mdiQrcodeScan} title={t(phrases[camera])} text={t(phrases.advice)} action={action} />
    </ScrollView>
  );
}
