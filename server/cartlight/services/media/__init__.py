"""Product images."""
