import general from './general';
import records from './records';
import sheets from './sheets';
import testing from './testing';

export default {...general, ...records, ...sheets, ...testing};
