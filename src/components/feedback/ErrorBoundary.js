import { Component } from 'react';

/** After a render error, renders `Fallback`, whose `onReset` mounts `children` afresh. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    const { Fallback, children } = this.props;
    if (!this.state.hasError) return children;
    return <Fallback onReset={() => this.setState({ hasError: false })} />;
  }
}
