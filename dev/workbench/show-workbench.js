import { createRoot } from 'react-dom/client';
import Workbench from './Workbench.js';
import './workbench.css';
import './panel.css';

export const showWorkbench = () =>
  createRoot(document.getElementById('root')).render(<Workbench />);
