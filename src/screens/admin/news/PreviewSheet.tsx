import { PostImage } from '../../../components/cards/PostImage';
import { QueryPlaceholder } from '../../../components/layout/QueryPlaceholder';
import { RichText } from '../../../components/RichText';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { usePreviewQuery } from '../../../services/api/news';

interface PreviewSheetProps {
  title: string;
  body: string;
  imageUrl: string | null;
  onClose(): void;
}

export function PreviewSheet({ title, body, imageUrl, onClose }: PreviewSheetProps) {
  const previewQuery = usePreviewQuery(body);
  const bodyHtml = previewQuery.data?.bodyHtml;
  return (
    <Sheet title="Preview" onClose={onClose}>
      {imageUrl ? (
        <PostImage imageUrl={imageUrl} className="aspect-video w-full rounded-summary" />
      ) : null}
      <Text variant="stackTitle">{title.trim() || 'Untitled'}</Text>
      {bodyHtml === undefined && <QueryPlaceholder query={previewQuery} hasSummary={false} />}
      {bodyHtml === '' && <Text>Write your story to see it here.</Text>}
      {bodyHtml ? <RichText html={bodyHtml} /> : null}
    </Sheet>
  );
}
