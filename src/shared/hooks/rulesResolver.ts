import type { FieldValues, Resolver } from 'react-hook-form';
import { ValidationError, type ObjectSchema } from 'yup';

/** Under Metro, @hookform/resolvers would bring a second copy of react-hook-form into the bundle. */
export function rulesResolver<Draft extends FieldValues>(
  rules: ObjectSchema<Draft>,
): Resolver<Draft> {
  return (values) => {
    try {
      rules.validateSync(values, { abortEarly: false });
      return { values, errors: {} };
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errors = error.inner.map(({ path, type, message }) => [path, { type, message }]);
      return { values: {}, errors: Object.fromEntries(errors) };
    }
  };
}
