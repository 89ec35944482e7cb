import { maxResumeBytes, previewResume, type ResumePreview, resumeTooLarge } from '@coulisses/contract/resumes';
import { type ReactNode, useState } from 'react';
import { sendFile } from '@/platform/api/upload';
import { useTranslate } from '@/platform/language';
import { FileButton } from '@/ui/FileButton';
import { Body, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { ResumeForm } from './ResumeForm';

const phrases = {
  title: { en: 'Import your career', fr: 'Importer votre parcours' },
  promise: {
    en: 'Bring your jobs, studies and skills from LinkedIn or a JSON Resume. You choose what goes on your profile, and the file is not kept.',
    fr: 'Reprenez vos postes, vos formations et vos compétences depuis LinkedIn ou un JSON Resume. Vous choisissez ce qui rejoint votre profil, et le fichier n’est pas conservé.',
  },
  formats: {
    en: 'LinkedIn’s zip, one of its CSV files such as Positions.csv, or a resume.json. Up to 20 MB.',
    fr: 'Le zip de LinkedIn, l’un de ses fichiers CSV comme Positions.csv, ou un resume.json. 20 Mo au plus.',
  },
  how: { en: 'Getting it from LinkedIn', fr: 'L’obtenir de LinkedIn' },
  steps: {
    en: 'In LinkedIn’s settings, under data privacy, ask for a copy of your data. LinkedIn e-mails you a link to the zip. We do not open the messages and contacts in it.',
    fr: 'Dans les préférences de LinkedIn, à la rubrique de la confidentialité des données, demandez une copie de vos données. LinkedIn vous envoie par e-mail un lien vers le zip. Nous n’ouvrons ni les messages ni les contacts qu’il contient.',
  },
};

export function ResumeScreen(): ReactNode {
  const t = useTranslate();
  const [preview, setPreview] = useState<ResumePreview>();
  return (
    <Screen title={t(phrases.title)}>
      {preview ? (
        <ResumeForm preview={preview} onRestart={() => setPreview(undefined)} />
      ) : (
        <Body>
          <Text>{t(phrases.promise)}</Text>
          <FileButton
            hint={t(phrases.formats)}
            maxBytes={maxResumeBytes}
            tooLarge={resumeTooLarge}
            send={(file, onProgress) => sendFile(previewResume, {}, file, onProgress).then(setPreview)}
          />
          <Section title={t(phrases.how)}>
            <Text tone="muted">{t(phrases.steps)}</Text>
          </Section>
        </Body>
      )}
    </Screen>
  );
}
