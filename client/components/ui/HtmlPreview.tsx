import { WebView } from 'react-native-webview';

export function HtmlPreview({ html, title }: { html: string; title: string }) {
  return (
    <WebView aria-label={title} source={{ html }} javaScriptEnabled={false} nestedScrollEnabled />
  );
}
