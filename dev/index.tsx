import { createRoot } from 'react-dom/client';
import { App } from '../App';
import './index.css';
import { createPreviewServices } from './services/createPreviewServices';

createRoot(document.getElementById('root')!).render(
  <App services={createPreviewServices()} />,
);
