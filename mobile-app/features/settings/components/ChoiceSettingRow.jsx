import { useState } from 'react';

import { ListRow, OptionSheet } from '../../../components';
import { updateSettings, useSettings } from '../../../hooks';

/** Shows the device setting `settingName`, and changes it to one of `options`. */
export function ChoiceSettingRow({ icon, title, settingName, options }) {
  const value = useSettings((settings) => settings[settingName]);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={options}
        value={value}
        onChange={(nextValue) => updateSettings({ [settingName]: nextValue })}
      />
    </>
  );
}
