export function toggleOption<Option>(selectedOptions: Option[], option: Option): Option[] {
  return selectedOptions.includes(option)
    ? selectedOptions.filter((other) => other !== option)
    : [...selectedOptions, option];
}
