import { Component } from 'react';

/** Passes a render error to `onError` and renders `Fallback`, whose `onReset` remounts `children`. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onReset={() => this.setState({ hasError: false })} />;
  }
}
