import {IconButton} from 'common/Button/Button';

export default function RowCheckbox({checked, ...props}) {
  return (
    <IconButton
      role="checkbox"
      aria-checked={checked}
      icon={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
      {...props}
    />
  );
}
