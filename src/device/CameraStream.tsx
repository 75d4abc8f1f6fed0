import { WebView } from 'react-native-webview';
import type { CameraStreamProps } from '../shared/types/services';

// The page is fixed. The stream's address reaches it as data, never as markup.
const PLAYER = `<meta name="viewport" content="width=device-width">
<body style="margin:0;background:black">
<video autoplay muted playsinline controls style="width:100vw;height:100vh"></video>`;

const play = (url: string) => `
  const video = document.querySelector('video');
  video.onerror = () => window.ReactNativeWebView.postMessage('error');
  video.src = ${JSON.stringify(url)};
  true;`;

export function CameraStream({ url, onError }: CameraStreamProps) {
  return (
    <WebView
      key={url}
      originWhitelist={['about:blank']}
      source={{ html: PLAYER }}
      injectedJavaScript={play(url)}
      onMessage={onError}
      onError={onError}
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
    />
  );
}
