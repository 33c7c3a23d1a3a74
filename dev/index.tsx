import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { HomeScreen } from './homeScreen/HomeScreen';
import './index.css';
import { createPreviewServices } from './services/createPreviewServices';

const SIDE_BY_SIDE_MIN_WIDTH = 900;

function createPage() {
  if (location.pathname === '/home-screen')
    return <HomeScreen hasApp={false} />;
  if (
    location.pathname === '/' &&
    window.innerWidth >= SIDE_BY_SIDE_MIN_WIDTH
  ) {
    return <HomeScreen hasApp />;
  }
  return <App services={createPreviewServices()} />;
}

createRoot(document.getElementById('root')!).render(createPage());
