import { areaList } from '@vant/area-data';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { FieldRow, SelectField, toOptions } from '@/components/ui';
import { useLanguage } from '@/shared/i18n/i18n';
import { useClinicStrings } from '../locales';

/** By the first two digits of the administrative division code. */
const ENGLISH_PROVINCE_NAMES = new Map(
  `11 Beijing, 12 Tianjin, 13 Hebei, 14 Shanxi, 15 Inner Mongolia, 21 Liaoning, 22 Jilin,
  23 Heilongjiang, 31 Shanghai, 32 Jiangsu, 33 Zhejiang, 34 Anhui, 35 Fujian, 36 Jiangxi,
  37 Shandong, 41 Henan, 42 Hubei, 43 Hunan, 44 Guangdong, 45 Guangxi, 46 Hainan, 50 Chongqing,
  51 Sichuan, 52 Guizhou, 53 Yunnan, 54 Tibet, 61 Shaanxi, 62 Gansu, 63 Qinghai, 64 Ningxia,
  65 Xinjiang, 71 Taiwan, 81 Hong Kong, 82 Macao`
    .split(/,\s+/)
    .map((entry) => [entry.slice(0, 2), entry.slice(3)]),
);

const PROVINCES = Object.entries(areaList.province_list).map(([code, name]) => ({
  name,
  codePrefix: code.slice(0, 2),
}));

function listCities(provinceName: string): string[] {
  const province = PROVINCES.find(({ name }) => name === provinceName);
  return Object.entries(areaList.city_list)
    .filter(([code]) => province && code.startsWith(province.codePrefix))
    .map(([, name]) => name);
}

/** Binds the form's `province` and `city` fields. */
export function RegionFields<Values extends FieldValues>({
  control,
  disabled,
}: {
  control: Control<Values>;
  disabled?: boolean;
}) {
  const t = useClinicStrings();
  const language = useLanguage();
  const province = useController({ control, name: 'province' as FieldPath<Values> });
  const city = useController({ control, name: 'city' as FieldPath<Values> });
  const provinceOptions = PROVINCES.map(({ name, codePrefix }) => ({
    value: name,
    label: language === 'en' ? `${ENGLISH_PROVINCE_NAMES.get(codePrefix)} ${name}` : name,
  }));

  function selectProvince(name: string) {
    const cities = listCities(name);
    province.field.onChange(name);
    city.field.onChange(cities.length === 1 ? cities[0] : '');
  }

  return (
    <FieldRow>
      <SelectField
        basis={180}
        label={t('province')}
        options={provinceOptions}
        value={province.field.value}
        error={province.fieldState.error?.message}
        disabled={disabled}
        onChange={selectProvince}
      />
      <SelectField
        basis={180}
        label={t('city')}
        options={toOptions(listCities(province.field.value), String)}
        value={city.field.value}
        error={city.fieldState.error?.message}
        disabled={disabled || !province.field.value}
        onChange={city.field.onChange}
      />
    </FieldRow>
  );
}
