import {Component} from 'react';

export default class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  clearError = () => this.setState({hasError: false});

  render() {
    const {FallbackComponent, children} = this.props;
    return this.state.hasError ? (
      <FallbackComponent onReset={this.clearError} />
    ) : (
      children
    );
  }
}
