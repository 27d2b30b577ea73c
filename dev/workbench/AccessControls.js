import { Choice, Switch } from './controls.js';

const PERMISSIONS = [
  ['Not asked', 'undetermined'],
  ['Always', 'always'],
  ['While using', 'whileUsing'],
  ['Denied', 'denied'],
];

const AccessControls = ({ bind }) => (
  <>
    <Choice label="Location permission" options={PERMISSIONS} {...bind('permission')} />
    <Switch label="Precise location" {...bind('isPrecise')} />
    <Switch label="Location services" {...bind('isEnabled')} />
  </>
);

export default AccessControls;
