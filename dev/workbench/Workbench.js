import { useEffect, useRef, useState } from 'react';
import { PATHS } from '../browser/paths.js';
import Panel from './Panel.js';
import SystemScreens from './SystemScreens.js';

const openLinksOf = (simulator) =>
  simulator.state.subscribe(({ events }, before) => {
    for (const { type, value } of events.slice(before.events.length)) {
      if (type === 'openUrl') window.open(value, '_blank', 'noopener');
    }
  });

/**
 * The phone beside the simulator's panel. The app has a window of its own, so that its dialogs and
 * its idea of the screen's size end at the frame.
 */
const Workbench = () => {
  const frame = useRef(null);
  const [phone, setPhone] = useState(null);
  const [isUnfolded, setIsUnfolded] = useState(false);

  useEffect(() => {
    const handleStart = ({ detail }) => {
      detail.simulator.set({ promptAnswer: null });
      openLinksOf(detail.simulator);
      setPhone(detail);
    };
    window.addEventListener('phonestart', handleStart);
    return () => window.removeEventListener('phonestart', handleStart);
  }, []);

  return (
    <div className="workbench" data-unfolded={isUnfolded}>
      <main className="handset">
        <iframe ref={frame} title="Treadline" src={PATHS.phone} />
        {phone ? <SystemScreens simulator={phone.simulator} /> : <p className="cover">Starting…</p>}
      </main>
      <aside className="panel" aria-label="Simulator">
        <header>
          <h1>Phone simulator</h1>
          <button aria-expanded={isUnfolded} onClick={() => setIsUnfolded(!isUnfolded)}>
            {isUnfolded ? 'Hide controls' : 'Show controls'}
          </button>
        </header>
        {phone && <Panel {...phone} onKill={() => frame.current.contentWindow.location.reload()} />}
      </aside>
    </div>
  );
};

export default Workbench;
