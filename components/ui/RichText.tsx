import { memo } from 'react';
import { RenderHTML, type MixedStyleDeclaration } from 'react-native-render-html';
import { colors, fonts, radii, sizes, space, type } from '@/constants/theme';

/** A lesson or an article. */
export const RichText = memo(function RichText({ html }: { html: string }) {
  // React 19 ignores the library's `defaultProps`, so on a phone each default must be passed.
  return (
    <RenderHTML
      source={{ html }}
      contentWidth={sizes.column}
      enableUserAgentStyles
      enableCSSInlineProcessing={false}
      emSize={type.body.fontSize}
      systemFonts={systemFonts}
      baseStyle={baseStyle}
      tagsStyles={tagsStyles}
    />
  );
});

const systemFonts = Object.values(fonts).flatMap((family) => family.split(', '));
const baseStyle = { ...type.body, lineHeight: 24, color: colors.text };
const bold = { fontFamily: fonts.semibold, fontWeight: 'normal' } as const;
const heading = { ...bold, marginTop: space.gutter, marginBottom: space.xs };
const cell = { ...type.small, flex: 1, padding: space.sm };
const list = { marginVertical: space.xs, paddingLeft: space.gutter };

const tagsStyles: Record<string, MixedStyleDeclaration> = {
  h2: { ...heading, ...type.section, fontSize: 18, color: colors.brandDeep },
  h3: { ...heading, ...type.section },
  p: { marginVertical: space.sm },
  strong: bold,
  // Android has no italic of our face, so colour marks emphasis too.
  em: { color: colors.brandDeep },
  s: { color: colors.wrong },
  ul: list,
  ol: list,
  li: { marginBottom: space.xs, paddingLeft: space.xs },
  blockquote: {
    marginHorizontal: 0,
    marginVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radii.answer,
    backgroundColor: colors.brandTint,
  },
  table: {
    marginVertical: space.sm,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  th: { ...cell, ...bold, backgroundColor: colors.brandTint },
  td: cell,
};
