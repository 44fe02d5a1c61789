import { useRef, useState } from 'react';
import type { PreviewControls } from './previewControls';

/** Shows this same page in a phone-sized frame, where it renders the app, beside the controls. */
export function PreviewPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [status, setStatus] = useState('');

  function getControls(): PreviewControls {
    return frameRef.current!.contentWindow!.previewControls;
  }

  async function runThenRelaunch(action: () => Promise<void> | void, finalStatus: string) {
    setStatus('Working…');
    try {
      await action();
      frameRef.current!.contentWindow!.location.reload();
      setStatus(finalStatus);
    } catch (error) {
      setStatus(String(error));
    }
  }

  function loadSampleData() {
    runThenRelaunch(() => getControls().loadDataSet('sample'), 'Sample data replaced the sales.');
  }

  function resetApp() {
    runThenRelaunch(getControls().resetApp, 'Reset to a fresh install.');
  }

  function failNextWrite() {
    getControls().failNextWrite();
    setStatus('The next database write will fail.');
  }

  function denyNotifications() {
    runThenRelaunch(getControls().denyNotifications, 'Notification permission is denied.');
  }

  return (
    <main className="preview-page">
      <iframe ref={frameRef} title="Tillday" src="?framed" />
      <aside>
        <h1>Tillday</h1>
        <p>Preview of the phone app</p>
        <button onClick={loadSampleData}>Load sample data</button>
        <button onClick={resetApp}>Reset</button>
        <button onClick={failNextWrite}>Fail the next write</button>
        <button onClick={denyNotifications}>Deny notifications</button>
        <output>{status}</output>
      </aside>
    </main>
  );
}
