/** Sets several fields of a react-hook-form `form` as if the user had changed each one. */
export function setFormValues(form, values) {
  for (const [name, value] of Object.entries(values)) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  }
}
