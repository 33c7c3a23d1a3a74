import type { WidgetFamily } from '../../src/widgets/WidgetModel';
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

  function renderWidget(family: WidgetFamily, label: string) {
    return <HostedWidget family={family} label={label} onOpenLink={openLink} />;
  }

  return (
    <div className="desktop">
      {hasApp && <iframe className="phone" title="Checkline" src="/app" />}
      <main className="home-screen">
        <section className="widgets" aria-label="Widgets">
          <div className="column">
            {renderWidget('medium', 'Medium widget')}
            <div className="widgets">
              {renderWidget('small', 'Small widget')}
              <div className="lock-screen">
                {renderWidget('inline', 'Inline widget')}
                {renderWidget('rectangular', 'Rectangular widget')}
                {renderWidget('circular', 'Circular widget')}
              </div>
            </div>
          </div>
          {renderWidget('large', 'Large widget')}
          {renderWidget('extraLarge', 'Extra large widget')}
          {renderWidget('extraLargePortrait', 'Extra large portrait widget')}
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
