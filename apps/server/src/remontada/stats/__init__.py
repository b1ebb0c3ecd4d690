"""Player profiles and the statistics computed from confirmed matches."""
