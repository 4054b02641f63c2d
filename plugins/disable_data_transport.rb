# Called from the Podfile's post_install hook, which withoutMlKitMetrics.ts extends.

TRANSPORT_SOURCE_PATH = 'GoogleDataTransport/GoogleDataTransport/GDTCORLibrary/GDTCORTransport.m'

# Every public send method of GDTCORTransport calls this private one.
SEND_EVENT_METHOD = /^(?<signature>- \(void\)sendEvent:[^{;]+\)completion) \{$.*?^\}$/m

# The call that passes an event on to storage and upload.
FORWARDING_SELECTOR = 'transformEvent:'

DROP_EVENT_BODY = <<~OBJC.chomp
  {
    // Patched by plugins/disable_data_transport.rb: every event is dropped.
    if (completion) {
      completion(NO, nil);
    }
  }
OBJC

# Makes the GoogleDataTransport pod drop every event. Safe to repeat. Raises, which fails
# `pod install`, if the pod's source no longer has the expected structure.
def disable_data_transport(pods_directory)
  path = File.join(pods_directory, TRANSPORT_SOURCE_PATH)
  error_prefix = "Cannot disable ML Kit metrics: #{path}"
  raise "#{error_prefix} does not exist" unless File.exist?(path)

  source = File.read(path, encoding: 'UTF-8')
  raise "#{error_prefix} lacks -sendEvent:onComplete:" unless source.match?(SEND_EVENT_METHOD)

  patched_source = source.sub(SEND_EVENT_METHOD, "\\k<signature> #{DROP_EVENT_BODY}")
  if patched_source.include?(FORWARDING_SELECTOR)
    raise "#{error_prefix} calls #{FORWARDING_SELECTOR} outside -sendEvent:onComplete:"
  end

  # CocoaPods installs source files read-only.
  File.chmod(0o644, path)
  File.write(path, patched_source)
end
