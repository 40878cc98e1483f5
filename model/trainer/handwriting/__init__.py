"""What pupils and teachers write on a page."""
