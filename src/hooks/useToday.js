import {useSelector} from 'react-redux';
import {selectToday} from 'store/conditions/slice';

/** The tester's local day. It changes while the app stays open. */
export const useToday = () => useSelector(selectToday);
