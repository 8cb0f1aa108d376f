// expo-router/testing-library registers this matcher without declaring it.
declare namespace jest {
  interface Matchers<R> {
    toHavePathname(pathname: string): R;
  }
}
