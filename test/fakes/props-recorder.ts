import { useLayoutEffect } from 'react';

export interface PropsRecorder<Props> {
  /** Call from the fake component on each render. */
  useRecordedProps(props: Props): void;
  isMounted(): boolean;
  /** Returns the latest props, and throws if the component is not mounted. */
  getProps(): Props;
}

export function createPropsRecorder<Props>(componentName: string): PropsRecorder<Props> {
  const mountedProps = new Set<Props>();
  return {
    useRecordedProps(props) {
      useLayoutEffect(() => {
        mountedProps.add(props);
        return () => void mountedProps.delete(props);
      }, [props]);
    },
    isMounted: () => mountedProps.size > 0,
    getProps() {
      const props = [...mountedProps].at(-1);
      if (!props) throw new Error(`${componentName} is not mounted`);
      return props;
    },
  };
}
