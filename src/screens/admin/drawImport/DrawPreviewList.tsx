import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { RowGroupItem } from '../../../components/Card';
import { useContentPadding } from '../../../components/layout/ScreenFrame';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatRound } from '../../../domain/matchLabels';
import type { Schema } from '../../../services/api/types';
import { describeDrawError } from './describeDrawError';
import { DrawPreviewRow } from './DrawPreviewRow';
import { DrawPreviewSummary } from './DrawPreviewSummary';

interface Entry {
  sectionTitle: string;
  content: ReactNode;
}

/** The errors if there are any; otherwise the matches by round. */
function listEntries({ errors, matches }: Schema<'DrawPreview'>): Entry[] {
  if (errors.length === 0) {
    return matches.map((match) => ({
      sectionTitle: formatRound(match),
      content: <DrawPreviewRow match={match} />,
    }));
  }
  return errors.map((error) => ({
    sectionTitle: 'In your spreadsheet',
    content: (
      <Row
        icon="alert-circle-outline"
        tone="danger"
        title={error.rowNumber === null ? 'The file' : `Row ${error.rowNumber}`}
        subtitle={describeDrawError(error)}
      />
    ),
  }));
}

export function DrawPreviewList({
  fileName,
  preview,
}: {
  fileName: string;
  preview: Schema<'DrawPreview'>;
}) {
  const padding = useContentPadding(true);
  const entries = listEntries(preview);
  return (
    <FlatList
      data={entries}
      contentContainerStyle={padding}
      ListHeaderComponent={
        <View className="gap-gap">
          <DrawPreviewSummary fileName={fileName} preview={preview} />
        </View>
      }
      renderItem={({ item: { sectionTitle, content }, index }) => {
        const isFirst = entries[index - 1]?.sectionTitle !== sectionTitle;
        const isLast = entries[index + 1]?.sectionTitle !== sectionTitle;
        return (
          <View className={isFirst ? 'gap-gap pt-gap' : ''}>
            {isFirst && <SectionHeader title={sectionTitle} />}
            <RowGroupItem isFirst={isFirst} isLast={isLast}>
              {content}
            </RowGroupItem>
          </View>
        );
      }}
    />
  );
}
