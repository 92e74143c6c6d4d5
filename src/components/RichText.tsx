import { memo } from 'react';
import { Platform } from 'react-native';
import RenderHtml, { type MixedStyleDeclaration } from 'react-native-render-html';
import { colors, fonts } from '../theme/tokens';
import { useOpenUrl } from './useOpenUrl';

/** No italic weight of Inter is bundled, and iOS does not synthesise one. */
const ITALIC_FONT = Platform.OS === 'ios' ? 'System' : 'sans-serif';

const SYSTEM_FONTS = [...Object.values(fonts), ITALIC_FONT];

/** The library scales only images by this width, and a post's HTML has none. */
const CONTENT_WIDTH = 320;

const BASE_STYLE: MixedStyleDeclaration = {
  fontFamily: fonts.medium,
  fontSize: 16,
  lineHeight: 25,
  color: colors.body,
};

// The font family carries the weight; a fontWeight would make Android fall back to its own font.
const BOLD_STYLE = { fontFamily: fonts.bold, fontWeight: 'normal', color: colors.ink } as const;
const HEADING_STYLE = { ...BOLD_STYLE, fontFamily: fonts.black, marginTop: 12, marginBottom: 8 };
const MINOR_HEADING_STYLE = { ...HEADING_STYLE, fontSize: 17 };
const BLOCK_STYLE = { marginTop: 0, marginBottom: 12 };
const LIST_STYLE = { ...BLOCK_STYLE, paddingLeft: 24 };

const TAG_STYLES: Record<string, MixedStyleDeclaration> = {
  h1: { ...HEADING_STYLE, fontSize: 22, lineHeight: 28 },
  h2: { ...HEADING_STYLE, fontSize: 20 },
  h3: MINOR_HEADING_STYLE,
  h4: MINOR_HEADING_STYLE,
  h5: MINOR_HEADING_STYLE,
  h6: MINOR_HEADING_STYLE,
  p: BLOCK_STYLE,
  ul: LIST_STYLE,
  ol: LIST_STYLE,
  li: { marginBottom: 4, paddingLeft: 4 },
  strong: BOLD_STYLE,
  em: { fontFamily: ITALIC_FONT },
  a: {
    ...BOLD_STYLE,
    color: colors.link,
    textDecorationLine: 'underline',
    textDecorationColor: colors.link,
  },
  hr: { backgroundColor: colors.line },
  blockquote: {
    ...BLOCK_STYLE,
    marginLeft: 0,
    marginRight: 0,
    paddingTop: 12,
    paddingLeft: 16,
    paddingRight: 12,
    borderLeftWidth: 4,
    borderLeftColor: colors.accent,
    backgroundColor: colors.field,
  },
};

/** Renders the server's HTML of a news post. Memoised, because each render parses the HTML. */
export const RichText = memo(function RichText({ html }: { html: string }) {
  const openUrl = useOpenUrl();
  const openLink = (_event: unknown, url: string) => openUrl(url);

  // React 19 ignores the library's defaultProps, so the last three props restate its defaults.
  return (
    <RenderHtml
      source={{ html }}
      contentWidth={CONTENT_WIDTH}
      baseStyle={BASE_STYLE}
      tagsStyles={TAG_STYLES}
      systemFonts={SYSTEM_FONTS}
      renderersProps={{ a: { onPress: openLink } }}
      enableUserAgentStyles
      enableCSSInlineProcessing
      emSize={16}
    />
  );
});
