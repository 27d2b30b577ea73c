import { useId } from 'react';

/** One of a few `options`, each a `[label, value]` pair. */
export const Choice = ({ label, options, value, onChange }) => {
  const name = useId();
  return (
    <fieldset className="choice">
      <legend>{label}</legend>
      <div>
        {options.map(([text, option]) => (
          <label key={text}>
            <input
              type="radio"
              name={name}
              checked={option === value}
              onChange={() => onChange(option)}
            />
            {text}
          </label>
        ))}
      </div>
    </fieldset>
  );
};

export const Switch = ({ label, value, onChange }) => (
  <label className="switch">
    {label}
    <input type="checkbox" role="switch" checked={value} onChange={() => onChange(!value)} />
  </label>
);
