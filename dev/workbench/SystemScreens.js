import AccessControls from './AccessControls.js';
import { useSimulator } from './use-simulator.js';

const ANSWERS = Object.entries({
  'Allow all the time': 'always',
  'Only while using the app': 'whileUsing',
  'Don’t allow': 'denied',
});

const QUESTION = 'Allow Treadline to use this phone’s location?';

/** What a phone's system would draw over the app: its prompt, its settings and its home screen. */
const SystemScreens = ({ simulator }) => {
  const { prompt, isBackground, isInSettings, notification, alertsOnShow, bind } =
    useSimulator(simulator);

  if (prompt) {
    const answers = prompt === 'always' ? ANSWERS : ANSWERS.slice(1);
    return (
      <div className="cover dimmed">
        <section role="alertdialog" aria-label={QUESTION}>
          <h2>{QUESTION}</h2>
          <p>It is simulated. Yours is never read.</p>
          {answers.map(([label, permission], index) => (
            <button
              key={label}
              autoFocus={index === 0}
              onClick={() => simulator.set({ permission, prompt: null })}
            >
              {label}
            </button>
          ))}
        </section>
      </div>
    );
  }

  if (!isBackground) return null;

  return (
    <div className="cover">
      <p>Treadline is in the background</p>
      {notification && (
        <section aria-label="Notification">
          <h2>{notification.title}</h2>
          <p>{notification.body}</p>
        </section>
      )}
      {alertsOnShow.map(({ id, title, body }) => (
        <section key={id} role="alert">
          <h2>{title}</h2>
          <p>{body}</p>
        </section>
      ))}
      {isInSettings && (
        <section aria-label="Phone settings">
          <h2>Phone settings</h2>
          <AccessControls bind={bind} />
        </section>
      )}
      <button onClick={() => simulator.set({ isBackground: false })}>Return to Treadline</button>
    </div>
  );
};

export default SystemScreens;
