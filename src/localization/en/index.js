import general from './general';
import records from './records';
import testing from './testing';

export default {...general, ...records, ...testing};
