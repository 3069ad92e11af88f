import { ScrollView } from 'react-native';

import { Button, FieldFrame, SectionCard, Text } from '../../src/components';

const MAX_PREVIEW_LENGTH = 4_000;

function openInBrowser(content, type) {
  window.open(URL.createObjectURL(new Blob([content], { type })));
}

function Output({ label, text }) {
  return (
    <FieldFrame label={label}>
      <ScrollView horizontal>
        <Text selectable variant="mono">
          {text.slice(0, MAX_PREVIEW_LENGTH)}
        </Text>
      </ScrollView>
    </FieldFrame>
  );
}

function ShareOutput({ share, adapters }) {
  if (share.type !== 'file') {
    return <Output label={`Last share: ${share.type} ${share.phone ?? ''}`} text={share.text} />;
  }
  const files = [...adapters.pdf.documents, ...adapters.files.downloads];
  const { fileName, html, content } = files.findLast(({ uri }) => uri === share.uri);
  if (!html) return <Output label={`Last share: ${fileName}`} text={content} />;
  return (
    <FieldFrame label={`Last share: ${fileName}`}>
      <Button
        variant="soft"
        size="small"
        label="Open its page"
        onPress={() => openInBrowser(html, 'text/html')}
      />
    </FieldFrame>
  );
}

export function OutputSection({ adapters }) {
  const job = adapters.printer.jobs.at(-1);
  // A phone uses its real share sheet, which records nothing.
  const share = adapters.sharing.shares?.at(-1);

  return (
    <SectionCard title="Printed and shared" icon="print-outline">
      {!job && !share && <Text variant="meta">Nothing yet.</Text>}
      {job && <Output label="Last print job" text={job.text} />}
      {share && <ShareOutput share={share} adapters={adapters} />}
    </SectionCard>
  );
}
