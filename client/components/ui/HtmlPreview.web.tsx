import { CORNER } from '@/constants/scales';
import { useColors } from '@/shared/theme';

export function HtmlPreview({ html, title }: { html: string; title: string }) {
  const style = {
    flex: 1,
    border: `1px solid ${useColors().divider}`,
    borderRadius: CORNER.control,
  };
  return <iframe title={title} srcDoc={html} style={style} />;
}
