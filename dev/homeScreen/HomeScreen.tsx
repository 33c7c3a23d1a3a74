import { emitEvent } from '../services/previewEvents';
import './HomeScreen.css';
import { HostedWidget } from './HostedWidget';
import { ScenarioControls } from './ScenarioControls';
import { ShareForm } from './ShareForm';

/** Stands in for the system's home screen and lock screen. `hasApp` shows the app beside them. */
export function HomeScreen({ hasApp }: { hasApp: boolean }) {
  function openLink(url: string) {
    if (hasApp) emitEvent('link', url);
    else location.assign(`/app?link=${encodeURIComponent(url)}`);
  }

  return (
    <div className="desktop">
      {hasApp && <iframe className="phone" title="Checkline" src="/app" />}
      <main className="home-screen">
        <section className="widgets" aria-label="Home Screen">
          <HostedWidget
            family="medium"
            label="Medium widget"
            onOpenLink={openLink}
          />
          <HostedWidget
            family="small"
            label="Small widget"
            onOpenLink={openLink}
          />
          <HostedWidget
            family="large"
            label="Large widget"
            onOpenLink={openLink}
          />
          <section className="lock-screen" aria-label="Lock Screen">
            <HostedWidget
              family="inline"
              label="Inline widget"
              onOpenLink={openLink}
            />
            <HostedWidget
              family="rectangular"
              label="Rectangular widget"
              onOpenLink={openLink}
            />
            <HostedWidget
              family="circular"
              label="Circular widget"
              onOpenLink={openLink}
            />
          </section>
          <HostedWidget
            family="extraLarge"
            label="Extra large widget"
            onOpenLink={openLink}
          />
          <HostedWidget
            family="extraLargePortrait"
            label="Extra large portrait widget"
            onOpenLink={openLink}
          />
        </section>
        <section className="panels" aria-label="Preview controls">
          {!hasApp && <a href="/app">Open the app</a>}
          <ScenarioControls />
          <ShareForm onOpenLink={openLink} />
        </section>
      </main>
    </div>
  );
}
