import { Image } from 'react-native';
import logoSource from '../../../assets/logo.png';

export default function AppLogo({ size }) {
  return <Image source={logoSource} style={{ width: size, height: size }} aria-hidden />;
}
