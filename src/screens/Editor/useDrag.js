export { useDrag } from '../../components/images/useDrag';
