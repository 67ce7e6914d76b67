"""What browsers and phone systems fetch: pages behind links, and the app association files."""
